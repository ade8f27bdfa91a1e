import { Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { colors, fonts } from '@/constants/theme';
import { highlightRanges } from '@/domain/search';
import { Words } from './elements';

interface Props {
  text: string;
  query: string;
}

/** Marks the parts of `text` that a search matched. Goes inside an `AppText`, whose style it inherits. */
export function Highlighted({ text, query }: Props) {
  const ranges = highlightRanges(text, query);
  return (
    <>
      {ranges.map(([start, end], index) => (
        <Fragment key={index}>
          {text.slice(ranges[index - 1]?.[1] ?? 0, start)}
          <Words style={styles.match}>{text.slice(start, end)}</Words>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.[1] ?? 0)}
    </>
  );
}

const styles = StyleSheet.create({
  match: { backgroundColor: colors.highlight, fontFamily: fonts.bold },
});
