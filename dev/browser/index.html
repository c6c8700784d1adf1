<!doctype html>
<html lang="de">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Glanzzeit preview</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./device/device.css" />
    <link rel="stylesheet" href="./frame/frame.css" />
  </head>
  <body>
    <div id="root"></div>
    <script type="module" src="./main.ts"></script>
  </body>
</html>
