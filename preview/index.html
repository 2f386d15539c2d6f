<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>DocCam</title>
    <link rel="icon" href="../ios/DocCam/Images.xcassets/AppIcon.appiconset/icon.png" />
    <style>
      @font-face {
        font-family: MaterialDesignIcons;
        src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
        font-display: block;
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* Or the browser takes a finger's drag for a swipe back through its history. */
      [role='slider'] {
        touch-action: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
