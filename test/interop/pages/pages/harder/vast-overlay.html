<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Harbour at dawn</title>
<link rel="stylesheet" href="/pages/parts/page.css">
</head>
<body>
<h1>Harbour at dawn</h1>
<video id="over" controls muted autoplay loop playsinline></video>
<video src="/media/harbour.mp4" controls preload="none"></video>
<script>
  const request = new XMLHttpRequest();
  request.open('GET', 'http://{{OTHER}}/api/break');
  request.responseType = 'document';
  request.onload = () => (over.src = request.response.querySelector('MediaFile').textContent.trim());
  request.send();
</script>
</body>
</html>
