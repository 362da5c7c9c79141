<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sticker Board preview</title>
    <link rel="icon" href="/stickers/daisy.png" />
    <link rel="stylesheet" href="/preview.css" />
  </head>
  <body>
    <iframe id="phone" src="/app" title="Sticker Board" allow="camera"></iframe>
    <form id="controls">
      <h1>Preview</h1>
      <p>These controls set the stand-ins for the phone. They are not part of the app.</p>
      <button type="button" data-action="loadSampleCollection">Load sample collection</button>
      <button type="button" data-action="resetApp">Reset</button>

      <h2>Phone</h2>
      <label>Offline <input type="checkbox" name="isOffline" /></label>
      <label>Storage full <input type="checkbox" name="isStorageFull" /></label>
      <label>Camera denied <input type="checkbox" name="isCameraDenied" /></label>
      <label>Photos denied <input type="checkbox" name="isPhotosDenied" /></label>
      <label>200% text, after a reload <input type="checkbox" name="isTextLarge" /></label>
      <label>
        Photo without a webcam
        <select name="cameraSample">
          <option value="desk-single">One sticker</option>
          <option value="desk-multiple">Five stickers</option>
          <option value="desk-empty">No sticker</option>
        </select>
      </label>
      <button type="button" data-action="pressBackButton">Android back button</button>

      <h2>Store</h2>
      <label>Subscribed <input type="checkbox" name="isSubscribed" /></label>
      <label>
        Next answer
        <select name="storeAnswer">
          <option value="purchased">Purchased</option>
          <option value="cancelled">Cancelled</option>
          <option value="pending">Pending</option>
          <option value="refused">Refused</option>
          <option value="unresponsive">No answer</option>
        </select>
      </label>

      <h2>Widget</h2>
      <button type="button" id="widget" data-action="tapWidget"></button>
    </form>
    <script src="/controls.js"></script>
  </body>
</html>
