<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="robots" content="noindex" />
    <meta name="theme-color" content="#1a1a1a" />
    <title>Descant</title>
    <link rel="manifest" href="/manifest.json" />
    <link rel="icon" href="/icons/favicon.png" />
    <link rel="apple-touch-icon" href="/icons/apple-touch-icon.png" />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #1a1a1a;
      }
      #root {
        display: flex;
      }
      /* Keeps a focused field's label and error in view. */
      input,
      textarea {
        scroll-margin: 72px;
      }
      noscript {
        color: #e8e8e8;
      }
      /* This gold has a contrast above 3:1 on both the light and the dark surfaces. */
      :focus-visible {
        outline: 2px solid #96793a;
        outline-offset: -2px;
      }
    </style>
  </head>
  <body>
    <noscript>Descant needs JavaScript to show hymns.</noscript>
    <div id="root"></div>
  </body>
</html>
