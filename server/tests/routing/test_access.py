import osmium
import pytest

from byway.routing.access import build_closed_tags, close_forbidden_ways, is_way_forbidden


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "motorway"},
        {"highway": "motorway_link"},
        {"highway": "track", "motorcycle": "yes"},
        {"highway": "trunk", "motorroad": "yes"},
        {"highway": "service", "access": "private"},
        {"highway": "tertiary", "access": "yes", "motorcycle": "no"},
        {"highway": "unclassified", "motor_vehicle": "agricultural; forestry"},
        {"highway": "secondary", "motorcycle:conditional": "no @ (Sa,Su,PH)"},
        {"highway": "secondary", "motorcycle:conditional": "yes @ (Mo-Fr); no @ (Sa; Su)"},
    ],
    ids=str,
)
def test_way_is_forbidden(tags):
    assert is_way_forbidden(tags)


@pytest.mark.parametrize(
    "tags",
    [
        {"highway": "trunk"},
        {"highway": "primary", "motorroad": "no"},
        {"highway": "residential", "access": "destination"},
        {"highway": "service", "access": "no", "motorcycle": "yes"},
        {"highway": "unclassified", "vehicle": "agricultural;destination"},
        {"highway": "secondary", "hgv:conditional": "no @ (Sa,Su)"},
    ],
    ids=str,
)
def test_way_is_open(tags):
    assert not is_way_forbidden(tags)


def test_closing_a_way_drops_tags_that_would_reopen_it():
    tags = {"highway": "track", "motorcycle:forward": "yes", "access:conditional": "yes @ summer"}

    assert build_closed_tags(tags) == {"highway": "track", "motorcycle": "no"}


def test_copy_of_extract_closes_only_forbidden_ways(tmp_path):
    osm_file, output_file = tmp_path / "input.osm", tmp_path / "output.osm"
    osm_file.write_text("""<osm version="0.6">
        <way id="1"><tag k="highway" v="trunk"/></way>
        <way id="2"><tag k="highway" v="trunk"/><tag k="motorroad" v="yes"/></way>
    </osm>""")

    close_forbidden_ways(osm_file, output_file)

    assert [way.tags.get("motorcycle") for way in osmium.FileProcessor(output_file)] == [None, "no"]
