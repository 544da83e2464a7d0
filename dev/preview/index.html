<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Baton preview</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
      }
      html,
      body {
        height: 100%;
        margin: 0;
      }
      body {
        align-items: center;
        background: slategray;
        display: flex;
        gap: 24px;
        justify-content: center;
      }
      #app {
        display: flex;
        height: 100%;
        overflow: clip;
        position: relative;
        width: 100%;
      }
      @media (min-width: 600px) {
        #app {
          border-radius: 24px;
          max-height: 844px;
          width: 390px;
        }
      }
      /* react-native-web ignores thumbColor while a Switch is on. */
      #app div:has(+ [role='switch']:checked) {
        background-color: white !important;
      }
      /* react-native-web keeps a disabled button's content clickable, which hides its tooltip. */
      #app [aria-disabled='true'] > * {
        pointer-events: none;
      }
      #device {
        color: var(--color-text);
        display: contents;
        font:
          14px system-ui,
          sans-serif;
        aside {
          background: var(--color-surface);
          border-radius: 24px;
          box-sizing: border-box;
          max-height: min(844px, 100%);
          overflow-y: auto;
          padding: 20px;
          width: 300px;
          @media (max-width: 759px) {
            display: none;
          }
        }
        h2 {
          font-size: 16px;
          margin: 0;
        }
        fieldset {
          border: 0;
          display: grid;
          gap: 8px;
          margin: 20px 0 0;
          min-width: 0;
          padding: 8px 0 0;
        }
        legend,
        small {
          color: var(--color-text-subtle);
          font-size: 11px;
          font-weight: 700;
          padding: 0;
          text-transform: uppercase;
        }
        label,
        dialog div {
          align-items: center;
          display: flex;
          gap: 8px;
          justify-content: space-between;
          min-height: 28px;
        }
        button,
        select {
          background: var(--color-surface-raised);
          border: 1px solid var(--color-border);
          border-radius: 8px;
          color: inherit;
          cursor: pointer;
          font: inherit;
          padding: 8px 10px;
        }
        dialog {
          background: var(--color-surface);
          border: 1px solid var(--color-text-subtle);
          border-radius: 16px;
          color: inherit;
          top: 16px;
          z-index: 1;
          /* Centers it on the app, which the panel shifts left. */
          @media (min-width: 760px) {
            translate: -162px 48px;
          }
        }
      }
    </style>
  </head>
  <body>
    <div id="app" data-server-url="%PUBLIC_URL%"></div>
    <div id="device"></div>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
