<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Hourlay</title>
    <style>
      html {
        height: 100%;
        background: #d9d9e0;
      }
      /* A phone-wide column. The transform confines fixed elements, such as modals, to it. */
      body {
        height: 100%;
        max-width: 430px;
        margin: 0 auto;
        overflow: hidden;
        transform: translateZ(0);
      }
      #root {
        display: flex;
        height: 100%;
      }
      /* A phone shows a caret in the focused field, and no outline. */
      input,
      textarea {
        outline: none;
      }
      /* A covered screen keeps its layout, as on a phone. Without it, a list mounts all its rows. */
      [aria-hidden="true"][style*="display: none"] {
        display: flex !important;
        visibility: hidden;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
