<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Tonight</title>
<link rel="stylesheet" href="/pages/parts/page.css">
<script src="/lib/hls.js/dist/hls.min.js"></script>
</head>
<body>
<h1>Tonight</h1>
<h2>How tides work</h2>
<video data-id="tides" controls playsinline></video>
<h2>Aurora over the fjord</h2>
<video data-id="aurora" controls playsinline></video>
<script>
  for (const video of document.querySelectorAll('video')) {
    const hls = new Hls();
    hls.loadSource(`/slow/${video.dataset.id}/index.m3u8`);
    hls.attachMedia(video);
  }
</script>
</body>
</html>
