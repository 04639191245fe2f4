<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <meta name="theme-color" content="#0B1D3A" />
    <title>School Diary</title>
    <style>
      /* Navy, like the phones' splash, until the app has read its theme. */
      html {
        background-color: #0b1d3a;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        /* A swipe past the year's first day must not be taken for the browser's Back. */
        overscroll-behavior: none;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      :focus-visible {
        outline: 3px solid var(--focus-ring);
        outline-offset: -1px;
      }
      #announcer {
        position: fixed;
        top: 0;
        width: 1px;
        height: 1px;
        overflow: hidden;
        clip-path: inset(50%);
      }
    </style>
  </head>
  <body>
    <noscript style="color: #fff8e7">School Diary needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcer" aria-live="polite"></div>
  </body>
</html>
