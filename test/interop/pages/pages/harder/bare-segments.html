<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Loom camera</title>
<link rel="stylesheet" href="/pages/parts/page.css">
</head>
<body>
<h1>Loom camera</h1>
<video controls muted autoplay playsinline></video>
<script>
  const parts = ['/vod/weaving/init.mp4', '/vod/weaving/part0.mp4', '/vod/weaving/part1.mp4', '/vod/weaving/part2.mp4'];
  const source = new MediaSource();
  document.querySelector('video').src = URL.createObjectURL(source);
  source.onsourceopen = async () => {
    const buffer = source.addSourceBuffer('video/mp4; codecs="avc1.42c00a,mp4a.40.2"');
    for (const part of parts.slice(0, 2)) {
      buffer.appendBuffer(await (await fetch(part)).arrayBuffer());
      await new Promise((resolve) => (buffer.onupdateend = resolve));
    }
  };
</script>
</body>
</html>
