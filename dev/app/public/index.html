<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="color-scheme" content="dark" />
    <title>%WEB_TITLE%</title>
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
      /* Like a phone's, they take no room. */
      * {
        scrollbar-width: none;
      }
      /* A multiline input on a phone grows with its text. */
      textarea {
        field-sizing: content;
      }
      /* Text on a phone breaks a word that is wider than its row. */
      :where(div[dir='auto']) {
        min-width: 0;
      }
      #bundling {
        margin: auto;
        padding: 24px;
        font: 16px/24px system-ui;
        text-align: center;
        animation: wait 2s step-end;
      }
      @keyframes wait {
        from {
          opacity: 0;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"><p id="bundling">Bundling the app. The first time takes about a minute.</p></div>
  </body>
</html>
