<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Porchlight preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        gap: 48px;
        height: 100vh;
        margin: 0;
        background: #ded7d3;
        color: #241c1a;
        font:
          15px/1.4 system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        height: min(844px, 100vh - 32px);
        border: 0;
        border-radius: 32px;
        background: #c8452a;
        box-shadow: 0 12px 40px #241c1a40;
      }
      aside {
        width: 320px;
        max-height: 100vh;
        overflow: auto;
      }
      h1 {
        margin: 0;
        font-size: 22px;
      }
      label {
        display: flex;
        align-items: center;
        justify-content: space-between;
        margin: 6px 0;
      }
      select,
      button {
        width: 180px;
        padding: 6px;
        border: 1px solid #91857f;
        border-radius: 8px;
        background: #fff;
        font: inherit;
      }
      @media (max-width: 799px) {
        iframe {
          width: 100vw;
          height: 100vh;
          border-radius: 0;
        }
        aside {
          display: none;
        }
      }
    </style>
    <script src="/panel.js"></script>
  </head>
  <body>
    <iframe title="Porchlight" src="/"></iframe>
    <aside>
      <h1>Porchlight preview</h1>
      <p>
        The network, camera, keychain and app store are simulated. Nothing
        leaves this browser. Do not type a real password.
      </p>
      <div id="controls"></div>
      <button id="reset">Reset to a fresh install</button>
    </aside>
  </body>
</html>
