body {
  margin: 8px;
  font: 16px sans-serif;
}
h1 {
  font-size: 20px;
}
video,
.player {
  width: 100%;
  aspect-ratio: 16 / 9;
  background: #000;
}
iframe {
  width: 100%;
  height: 290px;
  border: 0;
}
