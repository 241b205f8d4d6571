<!doctype html>
<!-- Host this directory on a different origin from the web app, so that the provider's script cannot read its storage. -->
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <meta name="referrer" content="origin" />
    <meta name="robots" content="noindex" />
    <title>Porchlight map</title>
    <link rel="stylesheet" href="map.css" />
    <script type="module" src="map.js"></script>
  </head>
  <body>
    <div id="map"></div>
    <div id="zoom" hidden>
      <button id="zoom-in" type="button">+</button>
      <button id="zoom-out" type="button">−</button>
    </div>
    <template id="pin-template">
      <button class="pin" type="button">
        <span class="avatar"><span class="initial"></span><img alt="" hidden /></span>
        <span class="tag"><span class="label"></span> <span class="caption"></span></span>
      </button>
    </template>
  </body>
</html>
