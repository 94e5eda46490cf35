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


def bind_udp_socket(address: IPv4Address | IPv6Address, port: int) -> socket.socket:
    family = socket.AF_INET if address.version == 4 else socket.AF_INET6
    udp_socket = socket.socket(family, socket.SOCK_DGRAM)
    try:
        udp_socket.bind((str(address), port))
    except OSError:
        udp_socket.close()
        raise
    return udp_socket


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
        try:
            bind_udp_socket(settings.voice_bind_address, port=0).close()
        except OSError as error:
            raise SettingsError(
                f"Cannot bind VOICE_BIND_ADDRESS={settings.voice_bind_address}: {error}"
            ) from error
        return cls(settings.voice_bind_address, advertised_address, ports)

    def bind_socket(self) -> socket.socket:
        """Return a UDP socket on a free port. Several processes can share the range."""
        start_index = random.randrange(len(self.ports))
        for port in chain(self.ports[start_index:], self.ports[:start_index]):
            try:
                return bind_udp_socket(self.bind_address, port)
            except OSError as error:
                if error.errno != errno.EADDRINUSE:
                    raise
        raise PortRangeExhaustedError(f"every UDP port in ports={self.ports} is in use")
