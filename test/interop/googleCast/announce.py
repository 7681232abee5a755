"""Announces a receiver with python-zeroconf for as long as the given command runs."""

import subprocess
import sys

from zeroconf import ServiceInfo, Zeroconf

zeroconf = Zeroconf(interfaces=["127.0.0.1"])
zeroconf.register_service(
    ServiceInfo(
        "_googlecast._tcp.local.",
        "Speaker-Group._googlecast._tcp.local.",
        server="speakers.local.",
        parsed_addresses=["127.0.0.9"],
        port=32187,
        properties={"id": "downstairs", "fn": "Küche & 居間", "md": "Speaker Group", "ca": "2084", "rs": ""},
    )
)
status = subprocess.call(sys.argv[1:])
zeroconf.close()
sys.exit(status)
