<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Night train</title>
<link rel="stylesheet" href="/pages/parts/page.css">
</head>
<body>
<h1>Night train</h1>
<video controls muted autoplay playsinline></video>
<script type="module">
  const reply = await fetch(new Request('/api/file?id=5'));
  document.querySelector('video').src = URL.createObjectURL(await reply.blob());
</script>
</body>
</html>
