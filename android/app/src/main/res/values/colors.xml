<resources>
    <color name="strip">#1140C4</color>
</resources>
