class Sum {
    private minutes = 0;
    private rows = 0;

    add(minutes: number): void {
        this.minutes += minutes;
        if (minutes > 0) this.rows++;
    }

    equals(minutes: number): boolean {
        return this.rows > 1 && minutes === this.minutes;
    }
}

/**
 * Takes the rows in order. One with no date and no words is a total if it equals the rows above it:
 * those of its day, those since the last total, or all.
 */
export function bareTotalFinder(): (minutes: number, isDated: boolean, isBare: boolean) => boolean {
    const all = new Sum();
    let ofDay = new Sum();
    let sinceTotal = new Sum();
    return (minutes, isDated, isBare) => {
        if (isDated) ofDay = new Sum();
        const sums = [all, ofDay, sinceTotal];
        const isTotal = isBare && sums.some((sum) => sum.equals(minutes));
        if (isTotal) sinceTotal = new Sum();
        else sums.forEach((sum) => sum.add(minutes));
        return isTotal;
    };
}
