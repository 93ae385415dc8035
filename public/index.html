<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
      }
      #root {
        display: flex;
        overflow: clip;
      }
      /* The splash screen, which the app removes. */
      #starting {
        position: absolute;
        inset: 0;
        width: 32px;
        height: 32px;
        margin: auto;
        border: 4px solid #f3e9fd;
        border-top-color: #9b5ed8;
        border-radius: 50%;
        animation: turn 0.8s linear infinite;
      }
      @keyframes turn {
        to {
          transform: rotate(1turn);
        }
      }
    </style>
  </head>
  <body>
    <noscript>This app needs JavaScript.</noscript>
    <div id="starting" role="progressbar" aria-label="Loading"></div>
    <div id="root"></div>
  </body>
</html>
