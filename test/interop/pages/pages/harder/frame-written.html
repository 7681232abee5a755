<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Cup final</title>
<link rel="stylesheet" href="/pages/parts/page.css">
</head>
<body>
<h1>Cup final</h1>
<iframe allow="autoplay"></iframe>
<script>
  const inner = frames[0].document;
  inner.open();
  inner.write(`<script src="/lib/hls.js/dist/hls.min.js"><\/script><video controls muted autoplay></video>
    <script>const hls = new Hls(); hls.loadSource('/api/play?id=77'); hls.attachMedia(document.querySelector('video'));<\/script>`);
  inner.close();
</script>
</body>
</html>
