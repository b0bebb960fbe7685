<resources>
    <color name="brand">#c4421a</color>
    <color name="accent">#c4421a</color>
    <color name="page">#f7fafd</color>
</resources>
