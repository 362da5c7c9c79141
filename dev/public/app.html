<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sticker Board</title>
    <link rel="icon" href="/stickers/daisy.png" />
    <style>
      html,
      body,
      #root {
        display: flex;
        flex: 1;
        height: 100%;
        margin: 0;
        overflow: clip;
      }
      * {
        scrollbar-width: none;
      }
      input,
      textarea {
        outline: none;
      }
      /* A multiline input grows with its text, as it does on a phone. */
      textarea {
        field-sizing: content;
      }
      /* react-native-safe-area-context reads the insets from this element's padding. */
      body > div[style*='safe-area-inset-top'] {
        padding: 50px 0 28px !important;
        @media (max-height: 700px) {
          padding: 20px 0 0 !important;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/ort.wasm.min.js"></script>
    <script>
      // A browser scrolls clipped views to reveal a focused input that is still sliding in.
      HTMLInputElement.prototype.focus = function focus() {
        HTMLElement.prototype.focus.call(this, { preventScroll: true });
      };

      // Benchmarks open `/app?production`, which has no development checks.
      const isDevelopment = location.search !== '?production';
      const bundle = document.createElement('script');
      bundle.src = `/dev/index.bundle?platform=web&dev=${isDevelopment}&hot=false&lazy=true&transform.engine=hermes`;
      document.body.append(bundle);
    </script>
  </body>
</html>
