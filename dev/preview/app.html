<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Porchlight</title>
    <link rel="icon" href="data:," />
    <style>
      @font-face {
        font-family: 'MaterialIcons-Regular';
        src: url('/MaterialIcons.ttf');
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
    </style>
    <script>
      // A desktop window gets the phone-sized frame and the panel.
      if (window === window.top && innerWidth >= 900 && innerHeight >= 500) {
        location.replace('/desktop');
      }
    </script>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/index.bundle?platform=web&dev=true&lazy=false"></script>
  </body>
</html>
