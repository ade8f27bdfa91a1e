import { Fragment } from 'react';
import { StyleSheet, Text } from 'react-native';
import { colors, fonts } from '@/constants/theme';

/** Ascending `[start, end)` pairs that do not overlap. */
export type HighlightRanges = readonly (readonly [start: number, end: number])[];

interface Props {
  text: string;
  ranges?: HighlightRanges;
}

/** Goes inside an `AppText`, whose style it inherits. */
export function Highlighted({ text, ranges = [] }: Props) {
  return (
    <>
      {ranges.map(([start, end], index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.[1] ?? 0, start)}
          <Text style={styles.match}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.[1] ?? 0)}
    </>
  );
}

const styles = StyleSheet.create({
  match: { backgroundColor: colors.highlight, fontFamily: fonts.bold },
});
