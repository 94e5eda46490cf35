"""Where the SFU's peer connections listen."""

import errno
import random
import socket
from dataclasses import dataclass
from ipaddress import IPv4Address, IPv6Address
from itertools import chain
from typing import Self

from byway.settings import Settings, SettingsError


class PortRangeExhaustedError(Exception):
    """Every UDP port of the configured range is in use."""


@dataclass(frozen=True)
class NetworkConfig:
    bind_address: IPv4Address | IPv6Address
    advertised_address: IPv4Address | IPv6Address
    ports: range

    @classmethod
    def from_settings(cls, settings: Settings) -> Self:
        advertised_address = settings.voice_advertised_address or settings.voice_bind_address
        if advertised_address.is_unspecified:
            raise SettingsError(
                f"VOICE_ADVERTISED_ADDRESS must be reachable by phones, not {advertised_address}"
            )
        ports = range(settings.voice_min_port, settings.voice_max_port + 1)
        if not ports:
            raise SettingsError(
                f"VOICE_MIN_PORT={settings.voice_min_port} exceeds "
                f"VOICE_MAX_PORT={settings.voice_max_port}"
            )
        return cls(settings.voice_bind_address, advertised_address, ports)

    def bind_socket(self) -> socket.socket:
        """Return a UDP socket on a free port. Several processes can share the range."""
        family = socket.AF_INET if self.bind_address.version == 4 else socket.AF_INET6
        start_index = random.randrange(len(self.ports))
        for port in chain(self.ports[start_index:], self.ports[:start_index]):
            udp_socket = socket.socket(family, socket.SOCK_DGRAM)
            try:
                udp_socket.bind((str(self.bind_address), port))
            except OSError as error:
                udp_socket.close()
                if error.errno != errno.EADDRINUSE:
                    raise
            else:
                return udp_socket
        raise PortRangeExhaustedError(f"every UDP port in ports={self.ports} is in use")
