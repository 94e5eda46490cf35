"""Asserts on what `expo export` and `expo prebuild` wrote into client/."""

import json
import plistlib
import re
from pathlib import Path
from xml.etree import ElementTree

import pytest

CLIENT_DIRECTORY = Path(__file__).parents[1] / "client"
ANDROID = "{http://schemas.android.com/apk/res/android}"
TOOLS = "{http://schemas.android.com/tools}"
VOICE_SERVICE_NAME = "com.asterinet.react.bgactions.RNBackgroundActionsTask"


@pytest.fixture
def info_plist():
    return plistlib.loads((CLIENT_DIRECTORY / "ios/Byway/Info.plist").read_bytes())


@pytest.fixture
def manifest():
    return ElementTree.parse(CLIENT_DIRECTORY / "android/app/src/main/AndroidManifest.xml")


def find_element(manifest, tag, name):
    [element] = manifest.findall(f".//{tag}[@{ANDROID}name='{name}']")
    return element


@pytest.mark.parametrize("platform", ["ios", "android"])
def test_bundle_contains_no_dev_or_test_code(platform):
    [source_map] = (CLIENT_DIRECTORY / "dist/_expo/static/js" / platform).glob("*.map")
    sources = json.loads(source_map.read_bytes())["sources"]
    own_sources = [source for source in sources if "node_modules" not in source]

    assert any(source.endswith("nativeAdapters.ts") for source in own_sources)
    assert [source for source in own_sources if "/dev/" in source or "/testing/" in source] == []


@pytest.mark.parametrize("mode", ["audio", "location"])
def test_ios_declares_background_mode(info_plist, mode):
    assert mode in info_plist["UIBackgroundModes"]


@pytest.mark.parametrize("resource", ["LocationWhenInUse", "Microphone", "Camera", "PhotoLibrary"])
def test_ios_explains_permission(info_plist, resource):
    assert info_plist[f"NS{resource}UsageDescription"].startswith("Byway uses")


def test_ios_uses_scene_life_cycle(info_plist):
    assert "UIApplicationSceneManifest" in info_plist


def test_ios_handles_app_links(info_plist):
    assert "byway" in info_plist["CFBundleURLTypes"][0]["CFBundleURLSchemes"]


def test_android_handles_app_links(manifest):
    assert manifest.find(f".//data[@{ANDROID}scheme='byway']") is not None


@pytest.mark.parametrize(
    "permission",
    [
        "ACCESS_FINE_LOCATION",
        "BLUETOOTH_CONNECT",
        "FOREGROUND_SERVICE",
        "FOREGROUND_SERVICE_LOCATION",
        "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
        "FOREGROUND_SERVICE_MICROPHONE",
        "MODIFY_AUDIO_SETTINGS",
        "RECEIVE_BOOT_COMPLETED",
        "RECORD_AUDIO",
        "WAKE_LOCK",
    ],
)
def test_android_declares_permission(manifest, permission):
    element = find_element(manifest, "uses-permission", f"android.permission.{permission}")

    assert element.get(f"{TOOLS}node") is None


@pytest.mark.parametrize("permission", ["ACCESS_BACKGROUND_LOCATION", "SYSTEM_ALERT_WINDOW"])
def test_android_blocks_permission(manifest, permission):
    element = find_element(manifest, "uses-permission", f"android.permission.{permission}")

    assert element.get(f"{TOOLS}node") == "remove"


@pytest.mark.parametrize(
    "change", ["uiMode", "orientation", "keyboard", "navigation", "fontScale", "locale"]
)
def test_android_activity_survives_configuration_change(manifest, change):
    activity = find_element(manifest, "activity", ".MainActivity")

    assert change in activity.get(f"{ANDROID}configChanges").split("|")


def test_android_back_moves_task_to_background_on_every_version():
    [activity_path] = CLIENT_DIRECTORY.glob("android/app/src/main/java/**/MainActivity.kt")

    assert re.search(r"if \(true\) \{\s+if \(!moveTaskToBack", activity_path.read_text())


def test_android_voice_service_may_use_microphone(manifest):
    service = find_element(manifest, "service", VOICE_SERVICE_NAME)

    assert service.get(f"{ANDROID}foregroundServiceType") == "mediaPlayback|microphone"


def test_android_voice_service_stops_when_task_is_removed(manifest):
    service = find_element(manifest, "service", VOICE_SERVICE_NAME)

    assert service.get(f"{ANDROID}stopWithTask") == "true"


def test_android_has_icon_that_voice_service_requires():
    assert any(CLIENT_DIRECTORY.glob("android/app/src/main/res/drawable*/notification_icon.png"))


def test_android_has_google_maps_key(manifest):
    element = find_element(manifest, "meta-data", "com.google.android.geo.API_KEY")

    assert element.get(f"{ANDROID}value") == "placeholder"
