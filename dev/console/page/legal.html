<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Terms and privacy · Reforço</title>
    <link rel="icon" href="/page/icon.png" />
    <link rel="stylesheet" href="/page/base.css" />
  </head>
  <body>
    <main class="notice">
      <img src="/page/icon.png" alt="" width="56" height="56" />
      <h1>Terms and privacy</h1>
      <p>
        This copy of Reforço is for development. No real money moves, no mail leaves this machine,
        and what you type stays in its database.
      </p>
      <p>
        A release links to its operator's own terms and privacy notice, set in TERMS_URL and
        PRIVACY_URL.
      </p>
    </main>
  </body>
</html>
