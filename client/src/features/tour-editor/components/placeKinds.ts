import type { LucideIcon } from "lucide-react-native";
import Bed from "lucide-react-native/icons/bed";
import Binoculars from "lucide-react-native/icons/binoculars";
import Building from "lucide-react-native/icons/building";
import Coffee from "lucide-react-native/icons/coffee";
import Fuel from "lucide-react-native/icons/fuel";
import House from "lucide-react-native/icons/house";
import Landmark from "lucide-react-native/icons/landmark";
import MapPin from "lucide-react-native/icons/map-pin";
import Mountain from "lucide-react-native/icons/mountain";
import SquareParking from "lucide-react-native/icons/square-parking";
import TrainFront from "lucide-react-native/icons/train-front";
import Utensils from "lucide-react-native/icons/utensils";

import type { PlaceKind } from "../../../api/generated";

export const APPEARANCE_BY_PLACE_KIND: Record<PlaceKind, { label: string; icon: LucideIcon }> = {
  city: { label: "City", icon: Building },
  town: { label: "Town", icon: Building },
  village: { label: "Village", icon: House },
  hamlet: { label: "Hamlet", icon: House },
  district: { label: "District", icon: MapPin },
  pass: { label: "Mountain pass", icon: Mountain },
  viewpoint: { label: "Viewpoint", icon: Binoculars },
  attraction: { label: "Sight", icon: Landmark },
  station: { label: "Station", icon: TrainFront },
  rest_area: { label: "Rest area", icon: SquareParking },
  fuel: { label: "Fuel", icon: Fuel },
  cafe: { label: "Café", icon: Coffee },
  restaurant: { label: "Restaurant", icon: Utensils },
  lodging: { label: "Place to stay", icon: Bed },
};
