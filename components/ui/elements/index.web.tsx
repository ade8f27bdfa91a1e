// Plain elements. React Native for Web gives each of its own a dozen hooks and a paint layer, which
// more than doubles the cost of a row. Their base classes are in public/index.html.
'use no memo';
import { weakMapMemoize } from '@reduxjs/toolkit';
import { createElement, useDeferredValue, type KeyboardEvent, type MouseEvent } from 'react';
import type { BoxProps, PictureProps, TargetProps, WordsProps } from './props';
import { quickTap } from './quickTap';
import { webStyle } from './webStyle';

export { Field } from './WebField';

export function Box({ style, testID, accessible: _, ...box }: BoxProps) {
  return createElement('div', { ...box, ...webStyle('box', style), 'data-testid': testID });
}

const clampedTo = weakMapMemoize((lines: number) => ({ WebkitLineClamp: lines }));

export function Words({
  style,
  numberOfLines,
  selectable: _selectable,
  allowFontScaling: _scaling,
  maxFontSizeMultiplier: _multiplier,
  ...words
}: WordsProps) {
  const tag = words.role === 'heading' ? `h${words['aria-level'] ?? 1}` : 'span';
  const look = !numberOfLines
    ? webStyle('words', style)
    : numberOfLines === 1
      ? webStyle('words one-line', style)
      : webStyle('words clamped', [style, clampedTo(numberOfLines)]);
  return createElement(tag, { ...words, ...look });
}

/** The browser presses only its own buttons from the keyboard. */
function pressWithKey(event: KeyboardEvent<HTMLElement>) {
  const { key, repeat, target, currentTarget } = event;
  const presses = key === 'Enter' || (key === ' ' && currentTarget.role !== 'link');
  if (!presses || repeat || target !== currentTarget) return;
  event.preventDefault();
  currentTarget.click();
}

export function Target({ style, onPress, disabled, tabIndex, ...target }: TargetProps) {
  const button = target.role === 'button';
  return createElement(button ? 'button' : 'div', {
    ...(button ? { type: 'button', disabled } : { onKeyDown: pressWithKey }),
    ...quickTap,
    ...target,
    ...webStyle('box target', style),
    'aria-disabled': disabled || undefined,
    tabIndex: tabIndex ?? (disabled ? -1 : 0),
    onClick(event: MouseEvent) {
      event.stopPropagation();
      if (!disabled) onPress?.();
    },
  });
}

export function Picture({ url, onError, style }: PictureProps) {
  // Starting a load is slow, so it waits until the words beside the picture are shown.
  if (useDeferredValue(url, '') !== url) return null;
  return (
    <img
      alt=""
      src={url}
      loading="lazy"
      decoding="async"
      draggable={false}
      onError={onError}
      {...webStyle('contain', style)}
    />
  );
}
