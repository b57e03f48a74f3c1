<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Kinbell preview</title>
    <link rel="icon" href="data:," />
    <style>
      html,
      body,
      #root {
        height: 100%;
      }
      body {
        margin: 0;
        overflow: hidden;
        background: #1e293b;
      }
      #root {
        display: flex;
        max-width: 430px;
        margin: 0 auto;
      }
      input,
      textarea {
        outline: none;
      }
      /* A multiline TextInput grows with its text on a phone. */
      textarea {
        field-sizing: content;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dev/preview/index.bundle?platform=web&dev=true&hot=false&lazy=false"></script>
  </body>
</html>
