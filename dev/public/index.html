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
    </style>
    <script src="/canvaskit.js"></script>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
