<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Keeping bees</title>
<link rel="stylesheet" href="/pages/parts/page.css">
</head>
<body>
<h1>Keeping bees</h1>
<main><iframe src="http://{{OTHER}}/pages/parts/wrapper.html" allow="autoplay"></iframe></main>
<button id="swap" data-id="srcdoc-bees">Other server</button>
<script>
  swap.onclick = () => {
    const srcdoc = `<video controls preload="none" src="/media/${swap.dataset.id}.mp4"></video>`;
    document.querySelector('main').replaceChildren(Object.assign(document.createElement('iframe'), { sandbox: 'allow-scripts', srcdoc }));
  };
</script>
</body>
</html>
