<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      input,
      textarea {
        outline: none;
      }
      /* expo-camera mirrors a webcam's preview, but not its pictures. */
      video {
        transform: none !important;
      }
      /* A phone's Chinese fallback font follows the weight of the bundled font. */
      @font-face {
        font-family: PlusJakartaSans_700Bold;
        src: local('Noto Sans CJK SC Bold'), local('PingFang SC Semibold');
        unicode-range: U+2E80-9FFF, U+FF00-FFEF;
      }
      @font-face {
        font-family: PlusJakartaSans_800ExtraBold;
        src: local('Noto Sans CJK SC Bold'), local('PingFang SC Semibold');
        unicode-range: U+2E80-9FFF, U+FF00-FFEF;
      }
    </style>
    <script src="/canvaskit.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
