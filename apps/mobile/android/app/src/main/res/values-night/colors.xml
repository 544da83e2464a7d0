<resources>
    <color name="background">#101418</color>
    <color name="accent">#7DD3FC</color>
</resources>
