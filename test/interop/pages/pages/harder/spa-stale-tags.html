<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>The arrival | Island TV</title>
<link rel="stylesheet" href="/pages/parts/page.css">
<script src="/lib/hls.js/dist/hls.min.js"></script>
<meta property="og:title" content="The arrival">
<meta property="og:video" content="/media/episode-1.mp4">
</head>
<body>
<h1>The arrival</h1>
<video controls muted autoplay playsinline></video>
<button id="next">Next</button>
<script type="application/json">{"props":{"episode":{"title":"The arrival","hls":"/vod/tides/index.m3u8"}}}</script>
<script>
  let hls;
  function play(url) {
    hls?.destroy();
    hls = new Hls();
    hls.loadSource(url);
    hls.attachMedia(document.querySelector('video'));
  }
  play(JSON.parse(document.querySelector('[type="application/json"]').text).props.episode.hls);
  document.querySelector('#next').onclick = async () => {
    const { item } = await (await fetch('/api/items/204')).json();
    play(item.playback.stream);
    await new Promise((resolve) => setTimeout(resolve, 300));
    history.pushState(null, '', '?episode=2');
    document.title = `${item.title} | Island TV`;
    document.querySelector('h1').firstChild.data = item.title;
  };
</script>
</body>
</html>
