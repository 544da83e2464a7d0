<!-- Values from packages/design, which native resources cannot import. -->
<resources>
    <color name="background">#F5F8FA</color>
    <color name="accent">#0369A1</color>
    <color name="icon_background">#7DD3FC</color>
    <color name="icon_foreground">#0A1117</color>
</resources>
