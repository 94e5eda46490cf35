import pytest

from byway.places.extraction import OsmPlace, extract_places

FUEL_TAGS = '<tag k="amenity" v="fuel"/><tag k="name" v="Repsol"/>'


@pytest.fixture
def extract_from_xml(tmp_path):
    def write_and_extract(elements):
        osm_file = tmp_path / "places.osm"
        osm_file.write_text(f'<osm version="0.6">{elements}</osm>', encoding="utf-8")
        return extract_places(osm_file)

    return write_and_extract


def test_place_has_its_translated_and_alternative_names(extract_from_xml):
    places = extract_from_xml("""
        <node id="1" lat="41.98" lon="2.82">
          <tag k="place" v="city"/><tag k="name" v="Girona"/>
          <tag k="name:fr" v="Gérone"/><tag k="alt_name" v="Gerona;Gerunda"/>
        </node>""")

    assert places == [OsmPlace("Girona", "city", 41.98, 2.82, ("Gérone", "Gerona", "Gerunda"))]


def test_way_is_placed_at_mean_of_its_nodes(extract_from_xml):
    places = extract_from_xml(f"""
        <node id="1" lat="41.0" lon="2.0"/><node id="2" lat="41.002" lon="2.004"/>
        <way id="1"><nd ref="1"/><nd ref="2"/>{FUEL_TAGS}</way>""")

    assert places == [OsmPlace("Repsol", "fuel", 41.001, 2.002)]


def test_way_without_nodes_in_extract_is_skipped(extract_from_xml):
    assert extract_from_xml(f'<way id="1"><nd ref="1"/><nd ref="2"/>{FUEL_TAGS}</way>') == []


def test_unnamed_feature_is_skipped(extract_from_xml):
    assert (
        extract_from_xml('<node id="1" lat="41" lon="2"><tag k="amenity" v="fuel"/></node>') == []
    )


def test_place_mapped_twice_is_kept_once(extract_from_xml):
    places = extract_from_xml(f"""
        <node id="1" lat="41.0" lon="2.0">{FUEL_TAGS}</node>
        <node id="2" lat="41.0002" lon="2.0">{FUEL_TAGS}</node>""")

    assert len(places) == 1
