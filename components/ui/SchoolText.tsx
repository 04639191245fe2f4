import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { splitLinks } from '@/core/text/links';

import { Button } from './Button';
import { Link } from './Link';
import { Text, type Props as TextProps } from './Text';

const FOLDED_LINES = 4;
// Well past the folded size, so that "Show more" always has something to show.
const LONG_CHARACTERS = 400;
const LONG_LINES = 6;

type Props = Omit<TextProps, 'children'> & { text: string; foldable?: boolean };

/** What the school wrote, as plain text: selectable, with its line breaks, and with tappable links. */
export function SchoolText({ text, foldable = true, ...rest }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const isLong =
    foldable && (text.length > LONG_CHARACTERS || text.split('\n').length > LONG_LINES);
  return (
    <>
      <Text selectable numberOfLines={isLong && !isOpen ? FOLDED_LINES : undefined} {...rest}>
        {splitLinks(text).map((piece, index) =>
          piece.url ? <Link key={index} url={piece.url} text={piece.text} /> : piece.text,
        )}
      </Text>
      {isLong && (
        <Button
          kind="plain"
          small
          label={isOpen ? 'Show less' : 'Show more'}
          aria-expanded={isOpen}
          onPress={() => setIsOpen(!isOpen)}
          style={styles.more}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: 'flex-start' } });
