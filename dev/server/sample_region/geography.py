"""The hills west of Barcelona: real names and approximate positions, as (lat, lon)."""

TOWNS = {
    "Castelldefels": (41.286, 1.982),
    "Corbera de Llobregat": (41.416, 1.928),
    "Esparreguera": (41.539, 1.869),
    "Gavà": (41.305, 2.006),
    "Martorell": (41.477, 1.928),
    "Molins de Rei": (41.414, 2.016),
    "Piera": (41.522, 1.749),
    "Rubí": (41.494, 2.032),
    "Sant Boi de Llobregat": (41.346, 2.041),
    "Sant Cugat del Vallès": (41.473, 2.082),
    "Sant Pere de Ribes": (41.262, 1.773),
    "Sant Sadurní d'Anoia": (41.426, 1.785),
    "Sitges": (41.237, 1.812),
    "Terrassa": (41.563, 2.010),
    "Vilafranca del Penedès": (41.346, 1.699),
    "Vilanova i la Geltrú": (41.224, 1.726),
}
VILLAGES = {
    "Avinyonet del Penedès": (41.361, 1.777),
    "Begues": (41.333, 1.925),
    "Canyelles": (41.286, 1.722),
    "Collbató": (41.570, 1.829),
    "el Bruc": (41.581, 1.780),
    "Garraf": (41.257, 1.900),
    "Gelida": (41.441, 1.863),
    "Masquefa": (41.503, 1.811),
    "Monistrol de Montserrat": (41.611, 1.845),
    "Olesa de Bonesvalls": (41.351, 1.849),
    "Olivella": (41.310, 1.811),
    "Ordal": (41.396, 1.852),
    "Sant Pere de Riudebitlles": (41.453, 1.703),
    "Torrelles de Llobregat": (41.357, 1.982),
    "Ullastrell": (41.527, 1.956),
    "Vacarisses": (41.606, 1.919),
    "Vallirana": (41.388, 1.932),
}
PASSES = {
    "Coll de Can Maçana": (41.610, 1.768),
    "Creu d'Aragall": (41.428, 1.897),
    "Port de l'Ordal": (41.389, 1.880),
}
POSITION_BY_NAME = {**TOWNS, **VILLAGES, **PASSES}

PRIMARY_ROADS = {
    "Carretera de les Costes": ["Gavà", "Castelldefels", "Garraf", "Sitges"],
    "Carretera de l'Ordal": [
        "Molins de Rei",
        "Vallirana",
        "Port de l'Ordal",
        "Ordal",
        "Avinyonet del Penedès",
        "Vilafranca del Penedès",
    ],
    "Carretera del Llobregat": [
        "Gavà",
        "Sant Boi de Llobregat",
        "Molins de Rei",
        "Martorell",
        "Esparreguera",
        "Monistrol de Montserrat",
    ],
    "Carretera del Penedès": [
        "Sitges",
        "Vilanova i la Geltrú",
        "Canyelles",
        "Vilafranca del Penedès",
        "Sant Pere de Riudebitlles",
        "Piera",
    ],
    "Carretera del Vallès": ["Molins de Rei", "Rubí", "Terrassa", "Vacarisses"],
}
SECONDARY_ROADS = {
    "Carretera de Begues": ["Gavà", "Begues", "Olesa de Bonesvalls", "Avinyonet del Penedès"],
    "Carretera de Collbató": ["Esparreguera", "Collbató", "el Bruc"],
    "Carretera de Collserola": ["Molins de Rei", "Sant Cugat del Vallès", "Rubí"],
    "Carretera de Corbera": ["Vallirana", "Corbera de Llobregat", "Creu d'Aragall", "Gelida"],
    "Carretera de Gelida": [
        "Martorell",
        "Gelida",
        "Sant Sadurní d'Anoia",
        "Vilafranca del Penedès",
    ],
    "Carretera de Montserrat": [
        "Piera",
        "el Bruc",
        "Coll de Can Maçana",
        "Monistrol de Montserrat",
        "Vacarisses",
    ],
    "Carretera de Piera": ["Martorell", "Masquefa", "Piera"],
    "Carretera de Subirats": ["Ordal", "Sant Sadurní d'Anoia", "Masquefa", "Esparreguera"],
    "Carretera de Torrelles": ["Sant Boi de Llobregat", "Torrelles de Llobregat", "Begues"],
    "Carretera d'Olivella": [
        "Sitges",
        "Sant Pere de Ribes",
        "Olivella",
        "Olesa de Bonesvalls",
        "Vallirana",
    ],
    "Carretera d'Ullastrell": ["Martorell", "Ullastrell", "Terrassa"],
}
# Each has a junction beside every town in its list.
MOTORWAYS = {
    "Autopista del Garraf": [
        "Sant Boi de Llobregat",
        "Castelldefels",
        "Sitges",
        "Vilanova i la Geltrú",
    ],
    "Autopista de la Mediterrània": [
        "Sant Cugat del Vallès",
        "Martorell",
        "Sant Sadurní d'Anoia",
        "Vilafranca del Penedès",
    ],
}
# Its roads connect only to a motorway.
SERVICE_AREA_NAME = "Àrea de servei del Penedès"
SERVICE_AREA_POSITION = (41.392, 1.732)

RIVERS = {
    "el Llobregat": [(41.66, 1.85), (41.56, 1.88), (41.48, 1.94), (41.41, 2.01), (41.295, 2.127)],
    "l'Anoia": [(41.54, 1.66), (41.44, 1.79), (41.48, 1.94)],
}
# From west to east, because an OSM coastline has the sea on its right.
COASTLINE = [
    (41.190, 1.600),
    (41.208, 1.728),
    (41.222, 1.815),
    (41.240, 1.905),
    (41.262, 1.985),
    (41.275, 2.080),
    (41.300, 2.135),
    (41.370, 2.190),
]
