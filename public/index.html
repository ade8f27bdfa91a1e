<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        overscroll-behavior: none;
        -webkit-tap-highlight-color: transparent;
      }
      #root {
        display: flex;
      }
      /* The bases of components/ui/elements. `:where` lets any of the app's styles override them. */
      :where(.box, .words, .field) {
        box-sizing: border-box;
        margin: 0;
        border: 0 solid black;
        padding: 0;
      }
      :where(.box) {
        display: flex;
        flex-direction: column;
        flex-shrink: 0;
        align-items: stretch;
        align-content: flex-start;
        min-width: 0;
        min-height: 0;
      }
      :where(.target) {
        background: none;
        text-align: inherit;
        cursor: pointer;
        touch-action: manipulation;
      }
      :where(.target[aria-disabled]) {
        cursor: default;
      }
      .target:active:not([aria-disabled]) {
        opacity: 0.6;
      }
      :where(.words) {
        font-weight: normal;
        white-space: pre-wrap;
        overflow-wrap: break-word;
        unicode-bidi: plaintext;
      }
      :where(.words .words) {
        white-space: inherit;
        unicode-bidi: normal;
      }
      :where(.field) {
        appearance: none;
        background: none;
      }
      :where(.one-line) {
        max-width: 100%;
        overflow: hidden;
        white-space: nowrap;
        text-overflow: ellipsis;
      }
      :where(.clamped) {
        display: -webkit-box;
        -webkit-box-orient: vertical;
        max-width: 100%;
        overflow: clip;
      }
      .rows {
        flex: 1;
        contain: strict;
        overflow: hidden auto;
        overflow-anchor: none;
        /* Without a layer of its own, a list is repainted as it scrolls. */
        will-change: scroll-position;
      }
      /* A row that has only moved is then not painted again. The margin keeps its shadow. */
      @supports (overflow-clip-margin: 8px) {
        .rows [data-index] {
          contain: content;
          overflow-clip-margin: 8px;
        }
      }
      .contain {
        object-fit: contain;
      }
      .swipeable {
        touch-action: pan-y;
        user-select: none;
      }
      /* Where the browser can, it keeps a covered screen's layout and skips its upkeep. */
      .concealed {
        visibility: hidden;
      }
      @supports (content-visibility: hidden) {
        .concealed {
          visibility: inherit;
          content-visibility: hidden;
        }
      }
      input {
        text-overflow: ellipsis;
      }
      input[inputmode='numeric'] {
        text-overflow: clip;
      }
      :focus-visible {
        outline: 2px solid #2563eb;
        outline-offset: -2px;
      }
      [tabindex='-1']:focus-visible {
        outline: none;
      }
      /* A white ring inside the blue one shows on coloured headers and buttons too. */
      button:focus-visible {
        box-shadow: inset 0 0 0 4px #fff;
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
    <noscript>Larder needs JavaScript.</noscript>
    <div id="root"></div>
    <div id="announcer" aria-live="polite"></div>
  </body>
</html>
