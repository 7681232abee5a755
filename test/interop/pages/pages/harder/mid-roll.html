<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Market day</title>
<link rel="stylesheet" href="/pages/parts/page.css">
</head>
<body>
<h1>Market day</h1>
<video controls muted autoplay playsinline></video>
<script>
  const video = document.querySelector('video');
  const play = (id) => (video.src = `/media/${id}.mp4`);
  play('late-3107');
  video.addEventListener('playing', () => setTimeout(play, 500, 'review-8002'), { once: true });
</script>
</body>
</html>
