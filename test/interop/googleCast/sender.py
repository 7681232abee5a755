"""Casts with pychromecast to a port on loopback, and prints what it saw after each step."""

import json
import sys
import time

from pychromecast.socket_client import SocketClient

port, url = int(sys.argv[1]), sys.argv[2]


def until(condition):
    deadline = time.monotonic() + 30
    while not condition():
        if time.monotonic() > deadline:
            raise TimeoutError()
        time.sleep(0.02)


def connect():
    client = SocketClient("127.0.0.1", port, tries=1)
    client.start()
    until(lambda: client.receiver_controller.status)
    return client.receiver_controller, client.media_controller


tv, media = connect()
seen = {"idleApp": tv.status.app_id}

media.play_media(url, "audio/wav", title="Café 日本語", current_time=120)
until(lambda: media.status.player_state == "PLAYING")
seen["loaded"] = {"title": media.status.title, "duration": media.status.duration, "canSeek": media.status.supports_seek}
seen["resumed"] = media.status.current_time >= 120

media.seek(300)
until(lambda: media.status.current_time >= 300)
media.pause()
until(lambda: media.status.player_is_paused)
tv.set_volume(0.4)
until(lambda: tv.status.volume_level == 0.4)
tv.set_volume_muted(True)
until(lambda: tv.status.volume_muted)

_, joined = connect()
until(lambda: joined.status.content_id)
seen["joined"] = {"url": joined.status.content_id, "state": joined.status.player_state}

joined.stop()
until(lambda: media.status.player_is_idle)
seen["idleReason"] = media.status.idle_reason
tv.stop_app()
until(lambda: tv.status.app_id == seen["idleApp"])
print(json.dumps(seen))
