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
        src: url(/icons.ttf);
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
    </style>
  </head>
  <body>
    <div id="app" data-server-url="%SERVER_URL%"></div>
    <script src="/dev/preview/main.bundle?platform=web&dev=%IS_DEVELOPMENT%&minify=false"></script>
  </body>
</html>
