<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Pier camera – Harbour Office</title>
<link rel="stylesheet" href="/pages/parts/page.css">
<script src="/lib/hls.js/dist/hls.min.js"></script>
</head>
<body>
<header><h1><a href="/">Harbour Office</a></h1></header>
<video controls muted autoplay playsinline></video>
<script>
  const hls = new Hls({ xhrSetup: (request, url) => request.open('GET', `${url}${url.includes('?') ? '&' : '?'}zq=${Math.round(performance.now())}`.replace(/(master)&.*/, '$1')) });
  hls.loadSource('/live/pier/feed?part=master');
  hls.attachMedia(document.querySelector('video'));
</script>
</body>
</html>
