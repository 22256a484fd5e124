const region = document.createElement("div");
region.ariaLive = "polite";
region.style.cssText =
    "position:fixed;width:1px;height:1px;overflow:hidden;clip-path:inset(50%)";
document.body.append(region);

export function announce(text: string): void {
    const line = document.createElement("p");
    line.textContent = text;
    region.append(line);
    // What was said may name a patient, so it does not stay in the page.
    setTimeout(() => {
        line.remove();
    }, 1000);
}
