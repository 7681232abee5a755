<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Members’ lecture</title>
<link rel="stylesheet" href="/pages/parts/page.css">
<script src="/lib/hls.js/dist/hls.min.js"></script>
</head>
<body>
<h1>Members’ lecture</h1>
<video controls muted autoplay playsinline></video>
<script type="module">
  const video = document.querySelector('video');
  const wanted = [{ initDataTypes: ['cenc'], videoCapabilities: [{ contentType: 'video/mp4; codecs="avc1.42c00a"' }] }];
  const access = await navigator.requestMediaKeySystemAccess('org.w3.clearkey', wanted);
  await video.setMediaKeys(await access.createMediaKeys());
  const hls = new Hls();
  hls.loadSource(['/aes/index', 'm3u8'].join('.'));
  hls.attachMedia(video);
</script>
</body>
</html>
