import { weakMapMemoize } from '@reduxjs/toolkit';
import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

/** On the web, `StyleSheet` is also the function that turns styles into class names and inline rules. */
const compile = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | null];

const remembered = weakMapMemoize((base: string, ...styles: unknown[]) => {
  const [classes, inline] = compile(styles);
  return { className: `${base} ${classes}`, style: inline ?? undefined };
});

function flatten(style: unknown, into: unknown[]) {
  if (Array.isArray(style)) for (const part of style) flatten(part, into);
  else if (style) into.push(style);
  return into;
}

/** An element's `className` and `style`, on top of a base class from public/index.html. */
export const webStyle = (base: string, style: unknown) => remembered(base, ...flatten(style, []));
