from ipaddress import IPv4Address

import pytest

from byway.settings import SettingsError
from byway.voice.network import NetworkConfig, PortRangeExhaustedError
from dev.server.voice_client import bind_loopback_socket

LOOPBACK_ADDRESS = IPv4Address("127.0.0.1")
# Reserved for documentation (RFC 5737), so no interface has it.
UNASSIGNED_ADDRESS = IPv4Address("203.0.113.7")


def create_single_port_config(port):
    return NetworkConfig(LOOPBACK_ADDRESS, LOOPBACK_ADDRESS, range(port, port + 1))


def test_socket_is_bound_to_the_configured_address_and_port():
    with bind_loopback_socket() as udp_socket:
        free_port = udp_socket.getsockname()[1]

    with create_single_port_config(free_port).bind_socket() as udp_socket:
        assert udp_socket.getsockname() == ("127.0.0.1", free_port)


def test_range_without_a_free_port_is_reported():
    with bind_loopback_socket() as udp_socket, pytest.raises(PortRangeExhaustedError):
        create_single_port_config(udp_socket.getsockname()[1]).bind_socket()


def test_advertised_address_defaults_to_the_bind_address(settings):
    assert NetworkConfig.from_settings(settings).advertised_address == LOOPBACK_ADDRESS


@pytest.mark.parametrize(
    ("overrides", "expected_variable"),
    [
        ({"voice_bind_address": IPv4Address("0.0.0.0")}, "VOICE_ADVERTISED_ADDRESS"),
        ({"voice_bind_address": UNASSIGNED_ADDRESS}, "VOICE_BIND_ADDRESS"),
        ({"voice_min_port": 50001, "voice_max_port": 50000}, "VOICE_MIN_PORT"),
    ],
)
def test_unusable_settings_name_their_variable(settings, overrides, expected_variable):
    with pytest.raises(SettingsError, match=expected_variable):
        NetworkConfig.from_settings(settings.model_copy(update=overrides))
