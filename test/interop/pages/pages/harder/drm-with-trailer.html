<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Premiere night</title>
<link rel="stylesheet" href="/pages/parts/page.css">
<script src="/lib/hls.js/dist/hls.min.js"></script>
<script src="/lib/shaka-player/dist/shaka-player.compiled.js"></script>
</head>
<body>
<h1>Premiere night</h1>
<video controls muted autoplay playsinline></video>
<h2>The trailer</h2>
<video id="trailer" controls playsinline></video>
<script type="module">
  const hls = new Hls();
  hls.loadSource('/vod/trailer/index.m3u8');
  hls.attachMedia(trailer);
  const player = new shaka.Player();
  player.configure({ drm: { clearKeys: { ['11'.repeat(16)]: '22'.repeat(16) } } });
  await player.attach(document.querySelector('video'));
  await player.load('/vod/premiere/manifest.mpd');
</script>
</body>
</html>
