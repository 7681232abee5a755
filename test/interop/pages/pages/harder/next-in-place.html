<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Nature films</title>
<link rel="stylesheet" href="/pages/parts/page.css">
<script src="/lib/hls.js/dist/hls.min.js"></script>
</head>
<body>
<figure><video controls muted autoplay playsinline></video><figcaption>Tides</figcaption></figure>
<button id="next">Next</button>
<script>
  const hls = new Hls();
  const play = (id) => hls.loadSource(`/vod/${id}/index.m3u8`);
  hls.attachMedia(document.querySelector('video'));
  play('tides');
  document.querySelector('#next').onclick = () => {
    play('aurora');
    document.querySelector('figcaption').textContent = 'Aurora';
  };
</script>
</body>
</html>
