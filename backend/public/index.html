<!doctype html>
<html lang="id">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <meta name="theme-color" content="#FFC933" />
    <title>Jekpas</title>
    <link rel="icon" href="/trip/assets/logo.svg" />
    <link rel="stylesheet" href="/trip/fonts/latin-500.css" />
    <link rel="stylesheet" href="/trip/fonts/latin-800.css" />
    <link rel="stylesheet" href="/trip/maplibre/maplibre-gl.css" />
    <link rel="stylesheet" href="/trip/assets/style.css" />
    <script type="module" src="/trip/script.js"></script>
  </head>
  <body>
    <header>
      <img src="/trip/assets/logo.svg" alt="" width="36" height="36" />
      <span class="brand">jekpas</span>
      <button id="language" type="button">English</button>
    </header>
    <div class="stage">
      <img id="picture" src="/trip/assets/searching.svg" alt="" width="280" height="196" />
      <div id="map" hidden></div>
    </div>
    <main>
      <div class="status">
        <div role="status">
          <h1 id="title">Memuat…</h1>
          <p id="message"></p>
        </div>
        <strong id="eta" hidden></strong>
      </div>
      <p id="notice" role="alert" hidden></p>
      <div id="partner" hidden>
        <span id="initial" aria-hidden="true"></span>
        <div>
          <strong id="name"></strong>
          <strong id="plate"></strong>
        </div>
      </div>
    </main>
  </body>
</html>
