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
        /* As on a phone, text has to opt in. */
        -webkit-user-select: none;
        user-select: none;
      }
      .selectable,
      input,
      textarea {
        -webkit-user-select: text;
        user-select: text;
      }
      #root {
        display: flex;
      }
      /* React Native's defaults, for components/ui/base. `:where` lets any style override them. */
      :where(.view, .words) {
        box-sizing: border-box;
        min-width: 0;
        margin: 0;
        padding: 0;
        border: 0 solid;
        background: none;
        font: inherit;
      }
      :where(.view) {
        position: relative;
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-content: flex-start;
        align-items: stretch;
        min-height: 0;
      }
      :where(.words) {
        text-align: start;
        white-space: pre-wrap;
        overflow-wrap: break-word;
      }
      :where(.clamped) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        overflow: clip;
      }
      .pressable {
        /* A layer of its own, so that dimming it needs no layout. */
        isolation: isolate;
      }
      .pressable:enabled {
        cursor: pointer;
        touch-action: manipulation;
      }
      .pressable:enabled:active {
        opacity: 0.6;
      }
      :focus-visible {
        outline: 3px solid var(--controlEdge);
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
