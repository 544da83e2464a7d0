{% include "console/parts/empty.html" with icon_name="magnify" heading="Nothing matches" text="Check the spelling, or try fewer words." %}
