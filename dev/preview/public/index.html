<!doctype html>
<!-- Expo adds the phone entry to this page, so the preview has its own. -->
<html lang="en">
  <head>
    <title>Kinbell preview</title>
    <script>
      location.replace(`/preview.html${location.search}`);
    </script>
  </head>
  <body></body>
</html>
