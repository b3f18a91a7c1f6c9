<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Van Nondh</title>
    <link rel="icon" href="data:," />
    <link rel="stylesheet" href="./page.css" />
  </head>
  <body>
    <header><h1>Development preview</h1></header>
    <main id="app"></main>
    <aside id="controls" aria-label="Simulation controls"></aside>
    <script type="module" src="./main.tsx"></script>
  </body>
</html>
