<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="color-scheme" content="dark" />
    <title>Dropwise</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: Manrope-Medium;
        src: url(/fonts/Manrope-Medium.ttf);
      }
      @font-face {
        font-family: Manrope-Bold;
        src: url(/fonts/Manrope-Bold.ttf);
      }
      @font-face {
        font-family: Manrope-ExtraBold;
        src: url(/fonts/Manrope-ExtraBold.ttf);
      }
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
        overflow: hidden;
        background: #06131a;
      }
      #root {
        display: flex;
      }
      textarea:focus {
        outline: none;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script>
      const isProduction = new URLSearchParams(location.search).has('production');
      const script = document.createElement('script');
      script.src = `/dev/index.bundle?platform=web&dev=${!isProduction}&minify=${isProduction}`;
      document.body.append(script);
    </script>
  </body>
</html>
